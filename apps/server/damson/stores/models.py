from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from damson.core.database import Base, UuidPrimaryKey


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("btrim(code) <> ''", name="code_not_blank"),
        CheckConstraint("btrim(name) <> ''", name="name_not_blank"),
    )

    id: Mapped[UuidPrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
