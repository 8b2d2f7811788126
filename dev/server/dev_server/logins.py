from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    password: str
    first_name: str


TEST_LOGINS = (
    Login("anna@example.com", "damson-anna", "Anna"),
    Login("ben@example.com", "damson-ben", "Ben"),
)
