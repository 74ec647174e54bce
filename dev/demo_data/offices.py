"""The branches and their accounts. dev/logins.json lists the ones to sign in with."""

from dataclasses import dataclass
from datetime import timedelta

from dataset import Dataset
from vocabulary import Customer, create_customers

from karwan.branches.models import Branch
from karwan.rules import Role
from karwan.users.models import User

PASSWORD = "karwan-demo"

# Code, username prefix, then (name, city) in English, Dari and Pashto.
BRANCHES = [
    ("KBL", "kabul", ("Kabul Central", "Kabul"), ("کابل مرکزی", "کابل"), ("مرکزي کابل", "کابل")),
    ("HEA", "herat", ("Herat", "Herat"), ("هرات", "هرات"), ("هرات", "هرات")),
    ("MZR", "mazar", ("Mazar-i-Sharif",) * 2, ("مزار شریف",) * 2, ("مزار شریف",) * 2),
    ("KDH", "kandahar", ("Kandahar",) * 2, ("قندهار",) * 2, ("کندهار",) * 2),
    ("JAA", "jalalabad", ("Jalalabad",) * 2, ("جلال‌آباد",) * 2, ("جلال اباد",) * 2),
]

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
    branch: Branch
    manager: User
    supervisor: User
    drivers: list[User]
    customers: list[Customer]

    @property
    def clerks(self) -> list[User]:
        return [self.manager, self.supervisor]


def create_offices(dataset: Dataset, password_hash: str) -> tuple[dict[str, Office], User]:
    """Return the offices by branch code, and the administrator."""

    def add_user(name: str, username: str, role: Role, branch: Branch | None) -> User:
        return dataset.add(
            User(
                id=dataset.create_id(),
                name=name,
                username=username,
                role=role,
                branch_id=branch.id if branch else None,
                phone=f"+937001000{len(dataset.list_rows(User)) + 1:02d}",
                email=None if role is Role.DRIVER else f"{username}@example.com",
                active=True,
                password_hash=password_hash,
                created_at=dataset.clock.now - timedelta(days=90),
            )
        )

    offices = {}
    for index, (code, prefix, english, dari, pashto) in enumerate(BRANCHES, start=1):
        branch = dataset.add(
            Branch(
                id=dataset.create_id(),
                code=code,
                name=english[0],
                city=english[1],
                phone=f"+9379920010{index}",
                translations={
                    "fa-AF": {"name": dari[0], "city": dari[1]},
                    "ps": {"name": pashto[0], "city": pashto[1]},
                },
                last_shipment_number=0,
                last_batch_number=0,
            )
        )
        manager_name, supervisor_name, *driver_names = STAFF_NAMES[code]
        offices[code] = Office(
            branch=branch,
            manager=add_user(manager_name, f"{prefix}.manager", Role.MANAGER, branch),
            supervisor=add_user(supervisor_name, f"{prefix}.supervisor", Role.SUPERVISOR, branch),
            drivers=[
                add_user(
                    name, f"{prefix}.driver{number if number > 1 else ''}", Role.DRIVER, branch
                )
                for number, name in enumerate(driver_names, start=1)
            ],
            customers=create_customers(dataset.random),
        )
    inactive_user = add_user("Yama Noori", "kabul.inactive", Role.SUPERVISOR, offices["KBL"].branch)
    inactive_user.active = False
    return offices, add_user("Laila Hashimi", "admin", Role.ADMIN, None)
