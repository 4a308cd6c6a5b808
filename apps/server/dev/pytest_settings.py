"""Settings for pytest: the production routes, with tasks run inline and pushes recorded."""

from dev.settings import *

ROOT_URLCONF = "config.urls"
CELERY_TASK_ALWAYS_EAGER = True
PUSH_SENDER = "dev.fake_push_sender.FakePushSender"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
