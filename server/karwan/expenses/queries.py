from sqlalchemy import select

from karwan.expenses.models import Expense
from karwan.users.queries import select_user_name

# Rows with the fields of ExpenseResponse.
EXPENSE_ROWS = select(
    *Expense.__table__.columns,
    Expense.receipt_file_name.is_not(None).label("has_receipt"),
    select_user_name(Expense.created_by).label("created_by_name"),
)
