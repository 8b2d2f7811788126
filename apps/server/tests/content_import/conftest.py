import pytest


@pytest.fixture
def run_import(app, tmp_path):
    """Run `flask content import` on a file with the given lines."""

    def run(kind, lines, *options):
        path = tmp_path / f"{kind}.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        arguments = ["content", "import", kind, str(path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run
