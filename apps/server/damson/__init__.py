"""The Damson API server."""
