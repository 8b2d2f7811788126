from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    password: str
    first_name: str


TEST_LOGINS = (
    Login("mara@example.com", "damson-mara", "Mara"),
    Login("jonas@example.com", "damson-jonas", "Jonas"),
)
