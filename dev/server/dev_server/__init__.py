"""Development entry point, seed data and stand-ins for the Damson server."""
