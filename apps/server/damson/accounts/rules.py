import hmac
import secrets
import string
from datetime import timedelta

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=90)
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72
QR_PAYLOAD_PREFIX = "MKG1:"


def generate_customer_token() -> str:
    return "".join(secrets.choice(string.ascii_letters + string.digits) for _ in range(32))


def compute_digest(secret_key: str, purpose: str, value: str) -> str:
    """Return the HMAC of `value`. `purpose` separates the uses of `secret_key`."""
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()


def derive_code(secret_key: str, nonce: str) -> str:
    """Map a random `nonce` to six digits, which cannot be computed without `secret_key`."""
    return f"{int(compute_digest(secret_key, 'code-nonce', nonce), 16) % 1_000_000:06}"
