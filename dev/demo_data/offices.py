"""The branches and their accounts. dev/logins.json lists the ones to sign in with."""

from dataclasses import dataclass
from datetime import timedelta

from dataset import Dataset
from sample_values import Customer, create_customers

from karwan.branches.models import Branch
from karwan.rules import Role
from karwan.users.models import User

PASSWORD = "karwan-demo"

# (name, city) in English, Dari and Pashto.
BRANCH_NAMES = {
    "KBL": [("Kabul Central", "Kabul"), ("کابل مرکزی", "کابل"), ("مرکزي کابل", "کابل")],
    "HEA": [("Herat", "Herat"), ("هرات", "هرات"), ("هرات", "هرات")],
    "MZR": [
        ("Mazar-i-Sharif", "Mazar-i-Sharif"),
        ("مزار شریف", "مزار شریف"),
        ("مزار شریف", "مزار شریف"),
    ],
    "KDH": [("Kandahar", "Kandahar"), ("قندهار", "قندهار"), ("کندهار", "کندهار")],
    "JAA": [("Jalalabad", "Jalalabad"), ("جلال‌آباد", "جلال‌آباد"), ("جلال اباد", "جلال اباد")],
}
USERNAME_PREFIXES = {
    "KBL": "kabul",
    "HEA": "herat",
    "MZR": "mazar",
    "KDH": "kandahar",
    "JAA": "jalalabad",
}

# The manager, the supervisor, then the drivers.
STAFF_NAMES = {
    "KBL": [
        "Farid Ahmadi",
        "Mariam Sadat",
        "Jawad Karimi",
        "نصیر احمد رحیمی",
        "Bilal Stanikzai",
        "زلمی وردګ",
    ],
    "HEA": ["Wahid Ansari", "Sahar Jami", "Nasir Tokhi", "غلام سخی نوری", "Omid Sultani"],
    "MZR": ["Sohrab Balkhi", "Nilofar Azizi", "Rustam Qaderi", "شفیق الله حیدری", "Aziz Turkmani"],
    "KDH": [
        "Hamidullah Popal",
        "Zarghuna Achakzai",
        "Sediq Barakzai",
        "ګل اغا نورزی",
        "Wali Kakar",
    ],
    "JAA": [
        "Ihsanullah Shinwari",
        "Palwasha Momand",
        "Noor Rahman Safi",
        "ځلاند خوږیاڼی",
        "Ajmal Zadran",
    ],
}


@dataclass(frozen=True)
class Office:
    """A branch with its staff and customers."""

    branch: Branch
    manager: User
    supervisor: User
    drivers: list[User]
    customers: list[Customer]

    @property
    def clerks(self) -> list[User]:
        return [self.manager, self.supervisor]


def add_user(dataset: Dataset, name: str, username: str, role: Role, branch: Branch | None) -> User:
    return dataset.add_row(
        User(
            id=dataset.create_id(),
            name=name,
            username=username,
            role=role,
            branch_id=branch.id if branch else None,
            phone=f"+937001000{len(dataset.list_rows(User)) + 1:02d}",
            email=None if role is Role.DRIVER else f"{username}@example.com",
            active=True,
            password_hash=dataset.password_hash,
            created_at=dataset.clock.now - timedelta(days=90),
        )
    )


def add_branch(dataset: Dataset, code: str) -> Branch:
    (name, city), (dari_name, dari_city), (pashto_name, pashto_city) = BRANCH_NAMES[code]
    return dataset.add_row(
        Branch(
            id=dataset.create_id(),
            code=code,
            name=name,
            city=city,
            phone=f"+9379920010{len(dataset.list_rows(Branch)) + 1}",
            translations={
                "fa-AF": {"name": dari_name, "city": dari_city},
                "ps": {"name": pashto_name, "city": pashto_city},
            },
            last_shipment_number=0,
            last_batch_number=0,
        )
    )


def add_office(dataset: Dataset, code: str) -> Office:
    branch = add_branch(dataset, code)
    prefix = USERNAME_PREFIXES[code]
    manager_name, supervisor_name, *driver_names = STAFF_NAMES[code]
    manager = add_user(dataset, manager_name, f"{prefix}.manager", Role.MANAGER, branch)
    supervisor = add_user(dataset, supervisor_name, f"{prefix}.supervisor", Role.SUPERVISOR, branch)
    drivers = []
    for number, name in enumerate(driver_names, start=1):
        username = f"{prefix}.driver" if number == 1 else f"{prefix}.driver{number}"
        drivers.append(add_user(dataset, name, username, Role.DRIVER, branch))
    return Office(branch, manager, supervisor, drivers, create_customers(dataset.random))


def add_offices(dataset: Dataset) -> dict[str, Office]:
    offices = {code: add_office(dataset, code) for code in BRANCH_NAMES}
    kabul = offices["KBL"].branch
    inactive_user = add_user(dataset, "Yama Noori", "kabul.inactive", Role.SUPERVISOR, kabul)
    inactive_user.active = False
    return offices


def add_administrator(dataset: Dataset) -> User:
    return add_user(dataset, "Laila Hashimi", "admin", Role.ADMIN, None)
