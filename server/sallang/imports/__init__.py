"""Imports of regions, stations and the two government place lists."""
