# This file has not been run: no container engine was at hand.
# `docker compose up` prints the set-up link.
services:
    gallery:
        build:
            context: ..
            dockerfile: deploy/Dockerfile
        init: true
        restart: unless-stopped
        ports:
            # Only this computer. For phones on your network, use "2380:2380".
            - "127.0.0.1:2380:2380"
        volumes:
            - data:/data
            - models:/models

volumes:
    data:
    models:
