from sqlalchemy import Uuid, bindparam, func, select

from karwan.branches.models import Branch

# The branch that figures cover; None stands for every branch.
SCOPE_BRANCH_ID = bindparam("branch_id", type_=Uuid)
# The subquery hides the value from PostgreSQL's planner, which then reuses one generic plan.
IS_IN_SCOPE = Branch.id == func.coalesce(select(SCOPE_BRANCH_ID).scalar_subquery(), Branch.id)
