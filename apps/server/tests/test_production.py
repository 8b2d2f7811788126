import os
import subprocess
import sys


def test_start_without_configuration_names_every_missing_variable():
    command = [sys.executable, "-c", "import damson.wsgi"]

    result = subprocess.run(command, env={"PATH": os.environ["PATH"]}, capture_output=True, text=True)

    assert result.returncode == 1
    assert [line.split(":")[0].strip() for line in sorted(result.stderr.splitlines()[1:])] == [
        "DATABASE_URL",
        "MAIL_DEFAULT_SENDER",
        "MAIL_PORT",
        "MAIL_SERVER",
        "MAIL_USE_TLS",
        "MEDIA_DIRECTORY",
        "PUBLIC_URL",
        "REDIS_URL",
        "SECRET_KEY",
    ]
