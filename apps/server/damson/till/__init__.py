"""The interface that tills call to price, report and void a basket."""
