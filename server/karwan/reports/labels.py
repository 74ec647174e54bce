"""The words of the CSV files. Dari and Pashto are model-written and need a native review."""

from karwan.rules import Language

LANGUAGE_ORDER = (Language.ENGLISH, Language.DARI, Language.PASHTO)
LABELS = {
    "branch": ("Branch", "نمایندگی", "نمایندګي"),
    "all_branches": ("All branches", "همه نمایندگی‌ها", "ټولې نمایندګۍ"),
    "from": ("From", "از تاریخ", "له نېټې"),
    "to": ("To", "تا تاریخ", "تر نېټې"),
    "date": ("Date", "تاریخ", "نېټه"),
    "time": ("Time", "ساعت", "وخت"),
    "status": ("Status", "حالت", "حالت"),
    "shipments": ("Shipments", "محموله‌ها", "بارونه"),
    "pending": ("Pending", "ثبت شده", "ثبت شوی"),
    "waiting": ("Waiting", "در انتظار ارسال", "لېږلو ته په تمه"),
    "in_transit": ("In Transit", "در راه", "په لاره"),
    "arrived": ("Arrived", "رسیده", "رسېدلی"),
    "assigned": ("Assigned", "سپرده به دریور", "ډرېور ته سپارل شوی"),
    "out_for_delivery": ("Out for Delivery", "در حال توزیع", "د وېش په حال کې"),
    "delivered": ("Delivered", "تسلیم شده", "تسلیم شوی"),
    "cancelled": ("Cancelled", "لغو شده", "لغوه شوی"),
    "returned": ("Returned", "مسترد شده", "مسترد شوی"),
    "amount": ("Amount (AFN)", "مبلغ (افغانی)", "مبلغ (افغانۍ)"),
    "totals": ("Totals", "مجموع", "ټولټال"),
    "shipping": ("Shipping charge", "کرایه", "کرایه"),
    "item": ("Item value", "قیمت جنس", "د توکو بیه"),
    "revenue": ("Revenue", "عواید", "عواید"),
    "expenses": ("Expenses", "مصارف", "لګښتونه"),
    "net": ("Net", "عاید خالص", "خالص عاید"),
    "category": ("Expense category", "نوع مصرف", "د لګښت ډول"),
    "fuel": ("Fuel", "تیل", "تېل"),
    "rent": ("Rent", "کرایه دفتر", "د دفتر کرایه"),
    "salary": ("Salary", "معاش", "معاش"),
    "supplies": ("Supplies", "لوازم", "لوازم"),
    "other": ("Other", "متفرقه", "نور"),
    "code": ("Tracking code", "نمبر محموله", "د بار شمېره"),
    "kind": ("Payment for", "بابت", "د تادیې ډول"),
    "method": ("Method", "طریقه پرداخت", "د تادیې لاره"),
    "cash": ("Cash", "نقد", "نغدې"),
    "online": ("Online", "آنلاین", "آنلاین"),
    "reference": ("Reference", "نمبر انتقال", "د لېږد شمېره"),
    "payer": ("Payer", "پرداخت‌کننده", "ورکوونکی"),
    "phone": ("Phone number", "نمبر تیلفون", "د تیلیفون شمېره"),
    "collected_by": ("Collected by", "اخذکننده", "اخیستونکی"),
    "voided_amount": ("Voided (AFN)", "باطل شده (افغانی)", "باطل شوی (افغانۍ)"),
    "void_reason": ("Void reason", "دلیل باطل شدن", "د باطلولو لامل"),
}


def get_labels(language: Language) -> dict[str, str]:
    index = LANGUAGE_ORDER.index(language)
    return {key: translations[index] for key, translations in LABELS.items()}
