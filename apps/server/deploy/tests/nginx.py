"""Runs deploy/nginx.conf.template with a self-signed certificate."""

import getpass
import grp
import os
import shutil
import subprocess
from string import Template

from django.conf import settings

from deploy.tests.processes import run_in_background
from dev.ports import LOOPBACK_HOST

# Stands in for the system's nginx.conf, and keeps every file within the prefix directory.
MAIN_CONFIGURATION = Template("""
daemon off;
user $user $group;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include playbow.conf;
}
""")


def find_nginx():
    # Debian installs nginx in /usr/sbin, which is only on root's PATH.
    return shutil.which("nginx") or shutil.which("nginx", path="/usr/sbin")


def run_nginx(deployment):
    directory = deployment.directory
    create_certificate(directory)
    (directory / "playbow.conf").write_text(render_site_configuration(deployment))
    (directory / "nginx.conf").write_text(
        MAIN_CONFIGURATION.substitute(
            user=getpass.getuser(), group=grp.getgrgid(os.getgid()).gr_name
        )
    )
    command = f"{find_nginx()} -p '{directory}' -c nginx.conf -e stderr"
    return run_in_background(command, deployment.environment, directory / "nginx.log")


def create_certificate(directory):
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem "
        f"-subj /CN={LOOPBACK_HOST} -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)


def render_site_configuration(deployment):
    template = Template((settings.BASE_DIR / "deploy" / "nginx.conf.template").read_text())
    # safe_substitute leaves nginx's own variables, such as $uri, unchanged.
    return template.safe_substitute(
        SERVER_NAME=LOOPBACK_HOST,
        HTTP_LISTEN=f"{LOOPBACK_HOST}:{deployment.http_port}",
        HTTPS_LISTEN=f"{LOOPBACK_HOST}:{deployment.https_port}",
        UPSTREAM_SERVERS=" ".join(f"server {address};" for address in deployment.web_addresses),
        TLS_CERTIFICATE=deployment.certificate_path,
        TLS_CERTIFICATE_KEY=deployment.directory / "key.pem",
        MEDIA_ROOT=deployment.environment["MEDIA_ROOT"],
        STATIC_ROOT=deployment.environment["STATIC_ROOT"],
        LOG_DIRECTORY=deployment.directory,
    )
