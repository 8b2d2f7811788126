from flask.cli import AppGroup

commands = AppGroup("till", help="Manage till keys.")
