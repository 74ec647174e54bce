"""Imports every model, so that `metadata` is complete."""

import karwan.auth.models
import karwan.batches.models
import karwan.branches.models
import karwan.expenses.models
import karwan.handovers.models
import karwan.idempotency.models
import karwan.mail.models
import karwan.notifications.models
import karwan.payments.models
import karwan.payouts.models
import karwan.reports.models
import karwan.shipments.models
import karwan.sync.models
import karwan.users.models
import karwan.wallet.models
from karwan.orm import Base

__all__ = ["karwan", "metadata"]

metadata = Base.metadata
