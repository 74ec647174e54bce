from datetime import date
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from typing import Any

from karwan.localization.catalog import create_template_environment, load_catalog
from karwan.localization.formats import format_amount, format_date, format_number
from karwan.mail.models import MailMessage
from karwan.mail.service import MailTemplate
from karwan.rules import Language

# The context keys that each message lists in its table, in order. An empty value is left out.
TABLE_KEYS = {
    MailTemplate.PAYOUT_REQUESTED: ("branch_name", "amount", "note"),
    MailTemplate.PAYOUT_DECIDED: ("branch_name", "amount", "state", "note"),
    MailTemplate.DAILY_SUMMARY: (
        "booked",
        "delivered",
        "shipping_revenue",
        "item_revenue",
        "revenue",
        "expenses",
        "net",
    ),
}

templates = create_template_environment("karwan.mail")


def format_value(key: str, value: Any, language: Language) -> str:
    match key:
        case "amount" | "shipping_revenue" | "item_revenue" | "revenue" | "expenses" | "net":
            return format_amount(value, language)
        case "booked" | "delivered":
            return format_number(value, language)
        case "date":
            return format_date(date.fromisoformat(value), language)
        case "state":
            return str(load_catalog(language)["mail"]["states"][value])
        case _:
            return str(value or "")


def sanitize_header(text: str) -> str:
    """Remove line breaks, and break the `=?` of an encoded word, which could decode to one."""
    return " ".join(text.split()).replace("=?", "= ?")


def render_message(message: MailMessage, sender: str) -> EmailMessage:
    language = message.language
    catalog = load_catalog(language)
    text = catalog["mail"]
    values = {key: format_value(key, value, language) for key, value in message.context.items()}
    keys = TABLE_KEYS[MailTemplate(message.template)]
    variables = {
        "language": language,
        "direction": catalog["direction"],
        "app_name": catalog["app_name"],
        "greeting": text["greeting"].format_map(values),
        "intro": text[message.template]["intro"].format_map(values),
        "rows": [(text["labels"][key], values[key]) for key in keys if values.get(key)],
    }

    email = EmailMessage()
    email["From"] = sender
    email["To"] = message.recipient
    email["Subject"] = sanitize_header(text[message.template]["subject"].format_map(values))
    email["Date"] = format_datetime(message.created_at)
    # A stable id lets the mailbox drop the copy that a crash before the commit would cause.
    email["Message-ID"] = f"<{message.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    email["Auto-Submitted"] = "auto-generated"
    email.set_content(templates.get_template("message.txt").render(variables))
    email.add_alternative(templates.get_template("message.html").render(variables), subtype="html")
    return email
