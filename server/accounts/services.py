from uuid import UUID

from django.db import transaction

from accounts.models import AppleGrant, User
from accounts.providers import apple
from accounts.providers.identity import Identity
from accounts.sessions import Session, start_session
from accounts.tasks import revoke_apple_token
from core.errors import ApiError, ErrorCode
from core.task_queue import enqueue_task


def sign_in(*, identity: Identity) -> Session:
    user, _ = User.objects.get_or_create(provider=identity.provider, subject=identity.subject)
    return start_session(user=user)


def sign_in_with_apple(*, identity: Identity, client_id: str, authorization_code: str) -> Session:
    refresh_token = apple.exchange_authorization_code(
        client_id=client_id, authorization_code=authorization_code
    )
    with transaction.atomic():
        session = sign_in(identity=identity)
        AppleGrant.objects.update_or_create(
            user_id=session.user_id, client_id=client_id, defaults={"refresh_token": refresh_token}
        )
    return session


def lock_user(user_id: UUID) -> User:
    """Serialises a user's writes. It must be the transaction's first statement: an earlier insert
    takes a shared lock on this row through its foreign key, and two such writers deadlock."""
    try:
        return User.objects.select_for_update().get(id=user_id)
    except User.DoesNotExist as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The account has been deleted") from error


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    user = lock_user(user_id)
    for grant in user.apple_grants.all():
        schedule_revocation(grant)
    user.delete()


def schedule_revocation(grant: AppleGrant) -> None:
    transaction.on_commit(
        lambda: enqueue_task(
            revoke_apple_token, client_id=grant.client_id, refresh_token=grant.refresh_token
        ),
        robust=True,
    )
