from pathlib import Path
from typing import Annotated, cast
from zoneinfo import ZoneInfo

from flask import current_app
from pydantic import Field, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr = Field(min_length=16)
    public_url: str
    media_directory: Path
    retailer_timezone: ZoneInfo = ZoneInfo("Europe/Berlin")
    database_pool_size: int = Field(default=10, ge=1)
    database_pool_timeout_seconds: float = Field(default=5, gt=0)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    sign_in_requests_per_minute: int = Field(default=300, ge=100)
    trusted_proxies: Annotated[tuple[IPvAnyNetwork, ...], NoDecode] = ()

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return [network.strip() for network in value.split(",")] if isinstance(value, str) else value


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def build_public_url(path: str) -> str:
    """Join PUBLIC_URL and `path`. An absolute URL, such as an image on a CDN, is returned unchanged."""
    if path.startswith(("http://", "https://")):
        return path
    return f"{get_settings().public_url.rstrip('/')}/{path.lstrip('/')}"
