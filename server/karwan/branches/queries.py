from sqlalchemy import Uuid, bindparam, or_

from karwan.branches.models import Branch

# The branch that figures cover; None stands for every branch.
SCOPE_BRANCH_ID = bindparam("branch_id", type_=Uuid)
IS_IN_SCOPE = or_(SCOPE_BRANCH_ID.is_(None), Branch.id == SCOPE_BRANCH_ID)
