"""Recipes and favourites."""
