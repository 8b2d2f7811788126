from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StrictBool, StringConstraints, field_validator

from damson.accounts.models import User
from damson.accounts.rules import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from damson.core.schemas import Schema, Text
from damson.core.settings import get_settings


def normalize_email(email: str) -> str:
    # test_environment admits the reserved .test domain and skips DNS look-ups.
    validated = validate_email(email, allow_smtputf8=False, test_environment=True)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"a password has at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


EmailAddress = Annotated[
    Text,
    StringConstraints(strip_whitespace=True, max_length=254),
    Field(json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[
    Text,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(check_password_size),
]
FirstName = Annotated[Text, StringConstraints(strip_whitespace=True, max_length=40)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: Text = Field(pattern=r"^[0-9]{6}$")
    password: Password | None = Field(default=None, description="Sets the password and ends other sessions.")


class PasswordCredentials(Schema):
    email: EmailAddress
    password: Password


class PasswordChange(Schema):
    password: Password
    current_password: Password | None = Field(default=None, description="Required if a password is set.")


class TokenPair(Schema):
    access_token: str
    refresh_token: str
    user_id: UUID


class ProfileChanges(Schema):
    """An omitted field keeps its value."""

    first_name: FirstName | None = None
    preferred_store_id: UUID | None = None
    # A factory keeps the unused default out of the OpenAPI file.
    notify_consent: StrictBool = Field(default_factory=bool)
    is_setup_complete: StrictBool = Field(default_factory=bool)

    @field_validator("first_name")
    @classmethod
    def clear_blank_name(cls, first_name: str | None) -> str | None:
        return first_name or None


class Profile(Schema):
    id: UUID
    email: str
    first_name: str | None
    preferred_store_id: UUID | None
    notify_consent: bool
    has_password: bool
    is_setup_complete: bool
    retailer_timezone: str
    created_at: datetime

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(
            id=user.id,
            email=user.email,
            first_name=user.first_name,
            preferred_store_id=user.preferred_store_id,
            notify_consent=user.notify_consent,
            has_password=user.password_hash is not None,
            is_setup_complete=user.is_setup_complete,
            retailer_timezone=get_settings().retailer_timezone.key,
            created_at=user.created_at,
        )


class Card(Schema):
    qr_payload: str
