import re
from pathlib import Path

DOCUMENT_PATH = Path(__file__).parents[4] / "docs" / "content.md"


def read_code_blocks(info_string):
    """Return the fenced blocks of docs/content.md that open with `info_string`, in order."""
    return re.findall(rf"```{info_string}\n(.*?)```", DOCUMENT_PATH.read_text(encoding="utf-8"), re.DOTALL)
