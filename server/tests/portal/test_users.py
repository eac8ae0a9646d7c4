import pytest

from apps.accounts.models import SignIn, User
from apps.privacy.models import DeletionRequest
from tests.accounts.factories import AdminFactory, CompanyFactory, CustomerFactory, ManagerFactory
from tests.meetings.factories import MeetingFactory
from tests.portal.support import build_url, get_errors, get_message_texts

ADD_URL = "/admin/accounts/user/add/"


def build_fields(user, **changes):
    company_id = user.company_id or ""
    return {
        "name": user.name,
        "email": user.email,
        "role": user.role,
        "company": company_id,
    } | changes


def build_new_customer_fields(**changes):
    return {"name": "Ana", "email": "Ana@example.com", "role": "customer", **changes}


def invite(portal, users):
    selection = {"action": "send_invitations", "_selected_action": [user.id for user in users]}
    return portal.post(build_url("accounts_user_changelist"), selection)


def test_add_user_sends_invitation(portal, company, mailoutbox):
    portal.post(ADD_URL, build_new_customer_fields(company=company.id, should_invite="on"))

    assert [mail.to for mail in mailoutbox] == [["ana@example.com"]]


def test_add_user_saves_nothing_when_invitation_is_refused(portal):
    company = CustomerFactory(company__manager=None).company

    response = portal.post(
        ADD_URL, build_new_customer_fields(company=company.id, should_invite="on")
    )

    assert "needs an account manager" in get_errors(response)["__all__"][0]
    assert not User.objects.filter(name="Ana").exists()


def test_add_customer_requires_company(portal):
    response = portal.post(ADD_URL, build_new_customer_fields())

    assert get_errors(response) == {"company": ["Choose the customer's company."]}


def test_add_page_ignores_invalid_prefill_parameters(portal):
    assert portal.get(f"{ADD_URL}?company=none&role=owner").status_code == 200


def test_edit_refuses_email_of_other_user_in_any_case(portal, customer, manager):
    fields = build_fields(customer, email=manager.email.upper())

    response = portal.post(build_url("accounts_user_change", customer), fields)

    assert get_errors(response) == {"email": ["Another user has this email."]}


def test_role_change_revokes_sign_ins(portal, customer):
    SignIn.objects.create(user=customer)

    portal.post(build_url("accounts_user_change", customer), build_fields(customer, role="manager"))

    assert not SignIn.objects.exists()


def test_bulk_invitation_mails_only_users_who_can_be_invited(portal, customer, mailoutbox):
    new_user = CustomerFactory(activated_at=None)

    invite(portal, [new_user, customer])

    assert [mail.to for mail in mailoutbox] == [[new_user.email]]


def test_bulk_invitation_names_skipped_users(portal, customer):
    assert get_message_texts(invite(portal, [customer])) == [
        f"Skipped 1 user. {customer.name} has already accepted an invitation."
    ]


def test_invitation_can_be_resent(portal, mailoutbox):
    user = CustomerFactory(activated_at=None)
    invite(portal, [user])

    portal.post(build_url("accounts_user_invite", user))

    assert len(mailoutbox) == 2


def test_deactivation_of_manager_requires_successor(portal, manager):
    response = portal.post(build_url("accounts_user_deactivate", manager))

    assert list(get_errors(response)) == ["successor"]


def test_manager_cannot_be_own_successor(portal, manager):
    response = portal.post(
        build_url("accounts_user_deactivate", manager), {"successor": manager.id}
    )

    assert "Choose a successor" in get_errors(response)["__all__"][0]


def test_deactivation_passes_companies_to_successor(portal, company, manager):
    successor = ManagerFactory()

    portal.post(build_url("accounts_user_deactivate", manager), {"successor": successor.id})

    assert list(successor.managed_companies.all()) == [company]


@pytest.mark.parametrize("page_name", ["deactivate", "change"])
def test_last_administrator_keeps_access(portal, administrator, page_name):
    AdminFactory(activated_at=None)
    fields = build_fields(administrator, role="manager")

    response = portal.post(build_url(f"accounts_user_{page_name}", administrator), fields)

    assert "the only administrator" in get_errors(response)["__all__"][0]


def test_second_administrator_can_be_deactivated(portal):
    other = AdminFactory()

    portal.post(build_url("accounts_user_deactivate", other))

    assert not User.objects.get(id=other.id).is_active


def test_reactivation_restores_access(portal):
    user = CustomerFactory(is_active=False)

    portal.post(build_url("accounts_user_reactivate", user))

    assert User.objects.get(id=user.id).is_active


def test_completing_deletion_request_anonymizes_user(portal, customer):
    deletion_request = DeletionRequest.objects.create(user=customer)

    portal.post(build_url("privacy_deletionrequest_change", deletion_request))

    assert User.objects.get(id=customer.id).name == "Former user"


def test_anonymized_user_cannot_be_reactivated(portal, customer):
    deletion_request = DeletionRequest.objects.create(user=customer)
    portal.post(build_url("privacy_deletionrequest_change", deletion_request))

    response = portal.post(build_url("accounts_user_reactivate", customer))

    assert "data was deleted" in get_errors(response)["__all__"][0]


def test_deletion_request_of_last_administrator_is_refused(portal, administrator):
    deletion_request = DeletionRequest.objects.create(user=administrator)

    response = portal.post(build_url("privacy_deletionrequest_change", deletion_request))

    assert "the only administrator" in get_errors(response)["__all__"][0]


def test_history_lists_change(portal, customer):
    portal.post(build_url("accounts_user_deactivate", customer))

    assert "Deactivate user" in portal.get(build_url("accounts_user_history", customer)).text


def test_meeting_stays_listed_when_its_creator_becomes_a_customer(portal, customer_api, company):
    former_manager = ManagerFactory()
    meeting = MeetingFactory(company=company, created_by=former_manager)
    fields = build_fields(former_manager, role="customer", company=CompanyFactory().id)

    portal.post(build_url("accounts_user_change", former_manager), fields)

    [listed] = customer_api.get("/meetings").json()["results"]
    assert (listed["id"], listed["createdBy"]["id"]) == (str(meeting.id), str(company.manager_id))
