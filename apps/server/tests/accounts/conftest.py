import pytest

from tests.support.sign_in import SignInApi


@pytest.fixture
def api(app, mailer):
    return SignInApi(app, mailer)
