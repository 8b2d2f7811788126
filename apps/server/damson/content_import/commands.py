from flask.cli import AppGroup

commands = AppGroup("content", help="Publish stores, offers, coupons and images.")
