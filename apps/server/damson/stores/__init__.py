"""The retailer's stores."""
