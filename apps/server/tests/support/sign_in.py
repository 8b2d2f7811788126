import re

from tests.support.concurrency import run_concurrently

EMAIL = "anna@example.com"
PASSWORD = "correct horse"


class SignInApi:
    def __init__(self, app, mailer):
        self.app = app
        self.mailer = mailer

    def post(self, path, *, token=None, **body):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return self.app.test_client().post(path, json=body, headers=headers)

    def request_code(self, email=EMAIL):
        return self.post("/auth/code/request", email=email)

    def receive_code(self, email=EMAIL):
        assert self.request_code(email).status_code == 204
        return extract_code(self.mailer.emails[-1].text)

    def verify_code(self, code, email=EMAIL, **fields):
        return self.post("/auth/code/verify", email=email, code=code, **fields)

    def sign_in(self, email=EMAIL, **fields):
        response = self.verify_code(self.receive_code(email), email, **fields)
        assert response.status_code == 200
        return response.json

    def submit_password(self, password, email=EMAIL):
        return self.post("/auth/password", email=email, password=password)

    def refresh(self, tokens):
        return self.post("/auth/refresh", token=tokens["refreshToken"])

    def get_profile(self, tokens):
        return self.app.test_client().get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


def extract_code(text):
    [code] = re.findall(r"\b\d{6}\b", text)
    return code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def send_concurrently(send_request, request_count):
    return run_concurrently(lambda _index: send_request(), range(request_count))
