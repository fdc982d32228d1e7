"""Development entry point, database preparation and demo data. Not part of the release."""
