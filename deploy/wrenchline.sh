#!/bin/sh
# Runs a command as the service's user and with its settings: sudo wrenchline doctor
set -ae
. /etc/wrenchline.env
exec runuser -u wrenchline -- /opt/wrenchline/node_modules/.bin/wrenchline "$@"
