"""Redemptions and savings totals."""
