# This file has not been built: no container engine was at hand.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp \
    && SKIP_FFMPEG=true npm install --global --prefix /opt/gallery /tmp/self-hosted-photo-gallery-*.tgz

FROM node:22-bookworm-slim
# ExifTool is a Perl program.
RUN apt-get update && apt-get install -y --no-install-recommends perl && rm -rf /var/lib/apt/lists/* \
    && install -d -o node -g node /data /models
COPY --from=build /opt/gallery /opt/gallery
ENV PATH=/opt/gallery/bin:$PATH GALLERY_MODELS=/models
USER node
VOLUME /data /models
EXPOSE 2380
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:2380/api/health').then((r) => process.exit(r.ok ? 0 : 1))"
CMD ["gallery", "serve", "--data", "/data", "--host", "0.0.0.0"]
