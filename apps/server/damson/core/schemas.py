from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from damson.core.settings import build_public_url

# The type of every string in a request. PostgreSQL cannot store NUL or a lone surrogate: the pattern
# refuses the first, and matching it requires valid UTF-8, which refuses the second.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

ImageUrl = Annotated[str | None, AfterValidator(lambda path: build_public_url(path) if path else None)]


class Schema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, hide_input_in_errors=True
    )
