from contextlib import suppress

import pytest

from apps.attachments.models import Attachment
from apps.attachments.services import claim_attachments
from apps.common.database import system_scope
from apps.common.errors import InvalidFieldError, NotFoundError
from tests.attachments.factories import AttachmentFactory
from tests.support.concurrency import run_concurrently


def claim_for_company(user, attachments):
    attachment_ids = [attachment.id for attachment in attachments]
    return claim_attachments(user=user, company_id=user.company_id, attachment_ids=attachment_ids)


def test_claim_assigns_company(customer):
    claim_for_company(customer, AttachmentFactory.create_batch(5, uploader=customer))

    assert Attachment.objects.filter(company=customer.company).count() == 5


def test_repeated_id_is_claimed_once(customer):
    attachment = AttachmentFactory(uploader=customer)

    assert claim_for_company(customer, [attachment, attachment]) == [attachment]


def test_sixth_attachment_is_refused(customer):
    attachments = AttachmentFactory.create_batch(6, uploader=customer)

    with pytest.raises(InvalidFieldError, match="at most 5"):
        claim_for_company(customer, attachments)


def test_upload_of_colleague_is_not_found(customer):
    attachment = AttachmentFactory(uploader__company=customer.company)

    with pytest.raises(NotFoundError):
        claim_for_company(customer, [attachment])


def test_second_claim_is_refused(customer):
    attachments = claim_for_company(customer, [AttachmentFactory(uploader=customer)])

    with pytest.raises(InvalidFieldError, match="already sent"):
        claim_for_company(customer, attachments)


def test_one_of_two_concurrent_claims_succeeds(transactional_db, customer):
    attachment = AttachmentFactory(uploader=customer)

    def try_claim():
        with suppress(InvalidFieldError), system_scope():
            return claim_for_company(customer, [attachment])

    assert run_concurrently(try_claim, try_claim).count([attachment]) == 1
