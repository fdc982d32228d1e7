from mortise.models.designs import Design
from tests.support.factories import RecordFactory


class DesignFactory(RecordFactory):
    class Meta:
        model = Design

    title = "Open kitchen"
    version = 1


def create_design(team, project, **values):
    designer = team.project_designer
    defaults = {"author_id": designer.id, "files": [designer.create_media_key()]}
    return team.create(DesignFactory, project_id=project.id, **defaults | values)
