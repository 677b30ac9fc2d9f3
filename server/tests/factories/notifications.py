from sallang.notifications.delivery import deliver_notifications


def register_phone(client, platform="ios"):
    """Register a push token for the client's user, and return it."""
    token = f"token-{client.user.id}"
    client.put("/me/push-token", json={"token": token, "platform": platform}).raise_for_status()
    return token


def deliver_pushes(context):
    """Run the delivery job, and return every message that the fake sender has recorded."""
    deliver_notifications(context)
    return context.services.push_sender.messages


def get_inbox(client):
    return client.get("/notifications").raise_for_status().json()["items"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unreadCount"]
