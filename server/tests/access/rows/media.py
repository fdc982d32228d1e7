from io import BytesIO

from mortise.models.media import MediaVisibility
from tests.access.table import EVERYONE, Request, define_access, exempt_routes
from tests.media.files import create_image
from tests.support.factories import MediaFactory

exempt_routes("GET /files/<variant>/<signed_key>")


@define_access("POST /media", EVERYONE, has_ids=False)
def upload_media(team, project, member):
    return Request(data={"file": (BytesIO(create_image()), "photo.jpg")})


@define_access("GET /media/<key>", EVERYONE)
def get_media(team, project, member):
    media = team.create(MediaFactory, uploader_id=team.owner.id, visibility=MediaVisibility.COMPANY)
    return Request({"key": media.key})
