"""gunicorn reads this file by default, and PORT and WEB_CONCURRENCY from the environment."""

worker_class = "uvicorn_worker.UvicornWorker"
# Longer than the idle timeout of common proxies (60 s), so the proxy closes a connection first.
keepalive = 75
# Only Django interprets forwarding headers, according to TRUSTED_PROXY_COUNT.
forwarded_allow_ips = ""
# The control socket would be a file in the home directory, which a container may not have.
control_socket_disable = True
