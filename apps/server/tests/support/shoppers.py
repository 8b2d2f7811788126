from dataclasses import dataclass
from uuid import UUID

from flask import Flask
from flask.testing import FlaskClient


def create_client(app: Flask, bearer_token: str) -> FlaskClient:
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {bearer_token}"
    return client


@dataclass(frozen=True)
class SignedInShopper:
    id: UUID
    email: str
    access_token: str
    refresh_token: str
    qr_payload: str
    client: FlaskClient
