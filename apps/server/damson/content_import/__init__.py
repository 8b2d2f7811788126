"""CSV import of stores, offers and coupons."""
