from sqlalchemy.orm import Mapped, mapped_column

from damson.core.content import require_not_blank
from damson.core.database import Base, UuidPrimaryKey


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (require_not_blank("code"), require_not_blank("name"))

    id: Mapped[UuidPrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
