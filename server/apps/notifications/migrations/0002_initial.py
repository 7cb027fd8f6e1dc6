import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("jobs", "0001_initial"),
        ("notifications", "0001_initial"),
        ("organisations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="notification",
            name="location",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to="organisations.location",
            ),
        ),
        migrations.AddField(
            model_name="notification",
            name="organisation",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="organisations.organisation",
            ),
        ),
        migrations.AddField(
            model_name="inboxentry",
            name="notification",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="entries",
                to="notifications.notification",
            ),
        ),
        migrations.AddField(
            model_name="unreadmessage",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="unreadmessage",
            name="job",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="unreadmessage",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="unread_messages",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddConstraint(
            model_name="mutedtopic",
            constraint=models.UniqueConstraint(
                fields=("user", "topic", "channel"), name="muted_topic_unique"
            ),
        ),
        migrations.AddIndex(
            model_name="inboxentry",
            index=models.Index(
                fields=["user", "created_at", "notification"], name="inbox_entry_order"
            ),
        ),
        migrations.AddIndex(
            model_name="inboxentry",
            index=models.Index(
                condition=models.Q(("is_read", False)),
                fields=["user"],
                name="inbox_entry_unread",
            ),
        ),
        migrations.AddIndex(
            model_name="unreadmessage",
            index=models.Index(
                fields=["user", "job", "assignment"], name="unread_message_by_job"
            ),
        ),
    ]
