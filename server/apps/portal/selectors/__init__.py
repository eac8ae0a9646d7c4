"""Reads across all companies. They need the system scope, in which portal pages run."""
