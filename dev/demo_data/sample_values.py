"""The names and texts that demo records are made of."""

from dataclasses import dataclass
from random import Random

CUSTOMERS_PER_BRANCH = 90

LATIN_NAMES = (
    [
        "Ahmad",
        "Zahra",
        "Hamid",
        "Fatima",
        "Idris",
        "Nadia",
        "Yusuf",
        "Shabnam",
        "Khalid",
        "Roya",
        "Mustafa",
        "Freshta",
        "Samir",
        "Najib",
    ],
    [
        "Rahimi",
        "Hosseini",
        "Wardak",
        "Sharifi",
        "Amiri",
        "Nazari",
        "Faizi",
        "Mohammadi",
        "Safi",
        "Haidari",
        "Popalzai",
        "Sarwari",
    ],
)
DARI_NAMES = (
    ["احمد", "مریم", "فرید", "زهرا", "جاوید", "نرگس", "حمید", "سمیرا", "یاسین", "لیلا", "مصطفی"],
    ["کریمی", "رحیمی", "حسینی", "احمدی", "نظری", "سلطانی", "یوسفی", "اکبری", "رضایی"],
)
PASHTO_NAMES = (
    ["زرغونه", "ګلالۍ", "ننګیالی", "سپوږمۍ", "توریالی", "اجمل", "ملالۍ", "بریالی"],
    ["اڅکزی", "وردګ", "ځدراڼ", "کاکړ", "شینواری", "احمدزی", "منګل"],
)
BUSINESS_NAMES = [
    "Pamir Mobile Store",
    "Bagh-e Bala Pharmacy",
    "قالین فروشی آریانا",
    "Haji Mohammad Nasir Ahmadzai and Brothers Dried Fruit Trading Company",
    "شرکت تجارتی حاجی عبدالرحمن محمدزی و برادران، نمایندگی مرکزی",
]

# Description, weight of one piece in kilograms, typical value in afghanis.
GOODS = [
    ("Mobile phone accessories", 2.0, 3500),
    ("Clothing and fabric", 6.0, 4200),
    ("Documents", 0.5, 0),
    ("Dried fruit and almonds", 12.0, 5500),
    ("Saffron, sealed tins", 1.0, 9000),
    ("Car spare parts", 15.0, 6500),
    ("School books", 9.0, 1800),
    ("Medicines, keep dry", 3.0, 2600),
    ("Solar panel and battery", 24.0, 12000),
    ("قالین دستباف", 18.0, 14000),
    ("لوازم آشپزخانه", 7.0, 2400),
    ("وچه مېوه", 10.0, 3800),
]
BOOKING_NOTES = [
    "Fragile. Keep upright.",
    "Call the receiver before delivery.",
    "Deliver to the shop, second floor.",
    "لطفاً قبل از تحویل تماس بگیرید.",
]
CANCEL_NOTES = ["The sender took the parcel back.", "Booked twice by mistake.", "فرستنده منصرف شد."]
FAILED_ATTEMPT_NOTES = ["The receiver did not answer the phone.", "The shop was closed."]
RETURN_REASONS = [
    "The receiver refused the parcel.",
    "The address was not found.",
    "گیرنده از پرداخت پول خودداری کرد.",
]


@dataclass(frozen=True)
class Customer:
    name: str
    phone: str


def create_phone(random: Random) -> str:
    return f"+93{random.choice((70, 72, 77, 78, 79))}{random.randint(2_000_000, 9_999_999)}"


def create_customers(random: Random) -> list[Customer]:
    scripts = random.choices(
        [LATIN_NAMES, DARI_NAMES, PASHTO_NAMES], weights=[7, 2, 1], k=CUSTOMERS_PER_BRANCH
    )
    names = [f"{random.choice(given)} {random.choice(family)}" for given, family in scripts]
    return [Customer(name, create_phone(random)) for name in names + BUSINESS_NAMES]
