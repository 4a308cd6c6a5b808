from django.apps import AppConfig
from django.db.models.signals import post_migrate

from playbow.moderation.groups import sync_moderators_group


class ModerationConfig(AppConfig):
    name = "playbow.moderation"

    def ready(self) -> None:
        # Django creates permissions after all migrations, so a data migration cannot grant them.
        post_migrate.connect(sync_moderators_group, sender=self)
