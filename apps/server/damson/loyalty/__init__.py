"""Points, campaigns, rewards and vouchers."""
