from mortise.models.companies import Company


def create_starter_data(company: Company) -> None:
    """Add the editable templates and price list that a new company starts with."""
