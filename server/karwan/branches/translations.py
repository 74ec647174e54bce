from karwan.branches.models import Branch
from karwan.rules import Language


def get_branch_name(branch: Branch, language: Language) -> str:
    return str(branch.translations.get(language, {}).get("name", branch.name))


def get_branch_city(branch: Branch, language: Language) -> str:
    return str(branch.translations.get(language, {}).get("city", branch.city))
