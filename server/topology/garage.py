import os
import secrets
from pathlib import Path

import boto3

from topology.processes import (
    LOOPBACK_ADDRESS,
    ManagedProcess,
    is_listening,
    run_command,
    wait_until,
)

BUCKET_NAME = "weltwise-scans"
KEY_NAME = "weltwise"
REGION = "us-east-1"


class Garage:
    """A one-node S3 server with one bucket."""

    def __init__(self, directory: Path, s3_port: int, rpc_port: int) -> None:
        config_path = directory / "garage.toml"
        config_path.write_text(f"""
            metadata_dir = "{directory / "garage-metadata"}"
            data_dir = "{directory / "garage-data"}"
            db_engine = "sqlite"
            replication_factor = 1
            rpc_secret = "{secrets.token_hex(32)}"
            rpc_bind_addr = "{LOOPBACK_ADDRESS}:{rpc_port}"
            rpc_public_addr = "{LOOPBACK_ADDRESS}:{rpc_port}"

            [s3_api]
            s3_region = "{REGION}"
            api_bind_addr = "{LOOPBACK_ADDRESS}:{s3_port}"
        """)
        environment = {**os.environ, "GARAGE_CONFIG_FILE": str(config_path), "RUST_LOG": "warn"}
        self.process = ManagedProcess(["garage", "server"], environment, directory / "garage.log")
        self.s3_port = s3_port
        self.endpoint_url = f"http://{LOOPBACK_ADDRESS}:{s3_port}"
        self.access_key_id = f"GK{secrets.token_hex(12)}"
        self.secret_access_key = secrets.token_hex(32)
        self.bucket = boto3.resource(
            "s3",
            region_name=REGION,
            endpoint_url=self.endpoint_url,
            aws_access_key_id=self.access_key_id,
            aws_secret_access_key=self.secret_access_key,
        ).Bucket(BUCKET_NAME)

    def create_bucket(self) -> None:
        wait_until(lambda: is_listening(self.s3_port), "Garage listens")
        node_id = self._run_cli("node id --quiet").partition("@")[0]
        self._run_cli(f"layout assign --zone local --capacity 1G {node_id}")
        self._run_cli("layout apply --version 1")
        self._run_cli(
            f"key import --yes -n {KEY_NAME} {self.access_key_id} {self.secret_access_key}"
        )
        self._run_cli(f"key allow --create-bucket {KEY_NAME}")
        self.bucket.create()

    def get_client_variables(self) -> dict[str, str]:
        return {
            "AWS_ACCESS_KEY_ID": self.access_key_id,
            "AWS_SECRET_ACCESS_KEY": self.secret_access_key,
            "S3_BUCKET_NAME": BUCKET_NAME,
            "S3_ENDPOINT_URL": self.endpoint_url,
            "S3_REGION": REGION,
        }

    def _run_cli(self, arguments: str) -> str:
        return run_command(["garage", *arguments.split()], self.process.environment)
