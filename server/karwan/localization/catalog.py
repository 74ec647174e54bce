"""The text of the tracking page, mail and CSV files. The Dari and Pashto are model-written."""

import json
from functools import cache
from importlib.resources import files
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from karwan.rules import Language


@cache
def load_catalog(language: Language) -> dict[str, Any]:
    path = files("karwan.localization") / "locales" / f"{language}.json"
    catalog: dict[str, Any] = json.loads(path.read_text("utf-8"))
    return catalog


def create_template_environment(package: str) -> Environment:
    return Environment(
        loader=PackageLoader(package),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
