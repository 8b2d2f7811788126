"""`python -m dev_server` starts the development server."""

from gevent import monkey

if __name__ == "__main__":
    # As in a gunicorn gevent worker, patching precedes every other import.
    monkey.patch_all()

    from dev_server.server import run_server

    run_server()
