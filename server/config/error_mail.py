import logging
import traceback

from django.utils.log import AdminEmailHandler


class TracebackEmailHandler(AdminEmailHandler):
    """Mails the type and the stack of an unhandled exception.

    Django's own report lists the request's fields, and an exception's message can quote a row.
    Both would put symptoms and `customerId` into a mailbox.
    """

    def emit(self, record: logging.LogRecord) -> None:
        error = record.exc_info[1] if record.exc_info else None
        # Django logs each 503 at level ERROR without an exception; an overload must not send mail.
        if error is None:
            return
        stack = "".join(traceback.format_tb(error.__traceback__))
        self.send_mail(f"Unhandled {type(error).__name__}", stack, fail_silently=True)
