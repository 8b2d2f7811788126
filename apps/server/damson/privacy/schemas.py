from datetime import datetime

from damson.accounts.schemas import Profile
from damson.core.schemas import Schema


class DataExport(Schema):
    exported_at: datetime
    profile: Profile
