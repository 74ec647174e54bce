import asyncio

import pytest
from sqlalchemy import func, select, update

from karwan.database import open_transaction
from karwan.mail.models import MailMessage
from karwan.mail.service import MailTemplate, queue_mail
from karwan.rules import Language, Role
from tests.smtp import REFUSED_ADDRESS

PAYOUT = {"amount": 1500, "state": "approved", "note": "Rent", "actor_name": "Omar"}


@pytest.fixture
def queue_payout_mail(engine, kabul):
    async def queue_for_role(role, branch=kabul, template=MailTemplate.PAYOUT_REQUESTED, **context):
        async with open_transaction(engine) as session:
            await queue_mail(
                session,
                template=template,
                branch_id=branch.id,
                roles=[role],
                context=PAYOUT | context,
            )

    return queue_for_role


async def test_only_active_users_of_the_role_and_branch_get_mail(
    factory, kabul, herat, admin_with_email, queue_payout_mail
):
    await factory.create_user(Role.MANAGER, kabul, email="manager@karwan.test")
    await factory.create_user(Role.MANAGER, kabul)
    await factory.create_user(Role.MANAGER, kabul, email="inactive@karwan.test", active=False)
    await factory.create_user(Role.MANAGER, herat, email="herat@karwan.test")

    await queue_payout_mail(Role.MANAGER)

    result = await factory.execute(select(MailMessage.recipient))
    assert result.scalars().all() == ["manager@karwan.test"]


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Payout of 1,500 AFN: Approved"),
        (Language.DARI, "برداشت ۱٬۵۰۰ افغانی: منظور شده"),
        (Language.PASHTO, "د پیسو ایستل (۱٬۵۰۰ افغانۍ): منظور شوی"),
    ],
)
async def test_mail_is_in_the_language_of_the_recipient(
    factory, kabul, queue_payout_mail, send_mail, smtp_server, language, expected_subject
):
    await smtp_server.start()
    await factory.create_user(Role.MANAGER, kabul, email="manager@karwan.test", language=language)
    await queue_payout_mail(Role.MANAGER, template=MailTemplate.PAYOUT_DECIDED, note=None)

    await send_mail()

    assert smtp_server.messages[0]["Subject"] == expected_subject


async def test_note_is_html_escaped(admin_with_email, queue_payout_mail, send_mail, smtp_server):
    await smtp_server.start()
    await queue_payout_mail(Role.ADMIN, note="<b>Rent</b>")

    await send_mail()

    assert "&lt;b&gt;Rent&lt;/b&gt;" in smtp_server.messages[0].get_body(["html"]).get_content()


@pytest.mark.parametrize(
    "branch_name",
    ["Khost\r\nBcc: other@karwan.test", "=?utf-8?q?Khost=0ABcc:_other@karwan.test?="],
)
async def test_branch_name_cannot_add_a_header(
    factory, admin_with_email, queue_payout_mail, send_mail, smtp_server, branch_name
):
    await smtp_server.start()
    await queue_payout_mail(Role.ADMIN, await factory.create_branch("KHT", branch_name))

    await send_mail()

    assert smtp_server.recipients == [admin_with_email.email]
    assert "Bcc" not in smtp_server.messages[0]


async def test_mail_is_sent_after_an_smtp_outage(
    factory, admin_with_email, queue_payout_mail, send_mail, smtp_server
):
    await queue_payout_mail(Role.ADMIN)
    await send_mail()
    await smtp_server.start()
    await factory.execute(update(MailMessage).values(next_attempt_at=func.now()))

    await send_mail()

    assert smtp_server.recipients == [admin_with_email.email]


async def test_failed_message_waits_before_its_retry(
    factory, admin_with_email, queue_payout_mail, send_mail
):
    await queue_payout_mail(Role.ADMIN)

    await send_mail()
    await send_mail()

    assert (await factory.execute(select(MailMessage.attempt_count))).scalar_one() == 1


async def test_refused_recipient_does_not_block_the_queue(
    factory, kabul, admin_with_email, queue_payout_mail, send_mail, smtp_server
):
    await smtp_server.start()
    await factory.create_user(Role.MANAGER, kabul, email=REFUSED_ADDRESS)
    await queue_payout_mail(Role.MANAGER)
    await queue_payout_mail(Role.ADMIN)

    await send_mail()

    assert smtp_server.recipients == [admin_with_email.email]


async def test_parallel_workers_send_each_message_once(
    admin_with_email, queue_payout_mail, send_mail, smtp_server
):
    await smtp_server.start()
    for _ in range(5):
        await queue_payout_mail(Role.ADMIN)

    await asyncio.gather(send_mail(), send_mail(), send_mail())

    assert len(smtp_server.messages) == 5
