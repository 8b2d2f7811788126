"""Routes for the app's developer panel and the end-to-end tests."""

from apiflask import APIBlueprint

from damson.accounts.schemas import CodeRequest
from damson.accounts.sign_in import find_user
from damson.core.errors import NotFoundError
from dev_server.logins import TEST_LOGINS
from dev_server.mailer import ConsoleMailer


def create_blueprint(mailer: ConsoleMailer) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/status")
    def get_status() -> dict[str, object]:
        codes = [{"email": email, "code": code} for email, code in mailer.codes_by_recipient.items()]
        return {
            "testLogins": [
                {"email": login.email, "password": login.password, "firstName": login.first_name}
                for login in TEST_LOGINS
                if find_user(login.email)
            ],
            "lastCode": codes[-1] if codes else None,
        }

    @blueprint.get("/codes")
    @blueprint.input(CodeRequest, location="query")
    def get_code(query_data: CodeRequest) -> dict[str, str]:
        if query_data.email not in mailer.codes_by_recipient:
            raise NotFoundError("code")
        return {"code": mailer.codes_by_recipient[query_data.email]}

    return blueprint
