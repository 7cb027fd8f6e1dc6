from uuid import UUID, uuid5


def derive_invoice_id(previous_id: UUID) -> UUID:
    """Return the ID that follows `previous_id`, which is the job's for a first invoice.

    The gateway lists charges by invoice ID. A random ID would be lost with its invoice
    when an older dump is restored, and the job could be charged again.
    """
    return uuid5(previous_id, "invoice")
