"""Sample content and test shoppers, described by the files in data/."""

from damson.core.database import db
from dev_server.seed.content import seed_content
from dev_server.seed.shoppers import seed_shoppers


def seed_database() -> None:
    """Add whatever is missing and move the sample content's dates to today. Other rows are not touched."""
    seed_content()
    seed_shoppers()
    db.session.commit()
